import { GOALS, type Goal } from '@datacairn/core/api';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EntryFrame } from '@/components/layout/EntryFrame';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Option } from '@/components/ui/Option';
import { Text } from '@/components/ui/Text';
import { classes } from '@/src/lib/classes';
import { useProfile } from '@/src/stores/session.store';
import { signOut, updateProfile } from '@/src/sync/session';

import { GoalText } from './components/GoalText';
import { NameForm } from './components/NameForm';

const STEPS = ['name', 'goal'] as const;

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const name = useProfile()?.display_name ?? '';
  const [step, setStep] = useState<(typeof STEPS)[number]>(name ? 'goal' : 'name');
  const [goal, setGoal] = useState<Goal>('beginner');

  function saveName(display_name: string): void {
    void updateProfile({ display_name });
    setStep('goal');
  }

  return (
    <EntryFrame
      key={step}
      start={
        step === 'goal' && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            className="bg-card"
            onPress={() => setStep('name')}
          />
        )
      }
      end={
        <Button
          variant="secondary"
          size="small"
          className="border-line"
          label={t('profile.signOut')}
          onPress={signOut}
        />
      }
    >
      <View
        accessible
        role="img"
        aria-label={t('common.step', { step: STEPS.indexOf(step) + 1, total: STEPS.length })}
        className="flex-row gap-2"
      >
        {STEPS.map((pill) => (
          <View
            key={pill}
            className={classes(
              'h-2 rounded-full',
              pill === step ? 'w-10 bg-accent' : 'w-5 bg-line',
            )}
          />
        ))}
      </View>
      <Text variant="display" heading={1}>
        {t(`onboarding.headline.${step}`)}
      </Text>
      {step === 'name' ? (
        <NameForm initialName={name} submitLabel={t('common.continue')} onSubmit={saveName} />
      ) : (
        <>
          <View role="radiogroup" aria-label={t('profile.goal')} className="gap-3">
            {GOALS.map((choice) => (
              <Option key={choice} selected={choice === goal} onPress={() => setGoal(choice)}>
                <GoalText goal={choice} />
              </Option>
            ))}
          </View>
          <Button label={t('onboarding.finish')} onPress={() => void updateProfile({ goal })} />
        </>
      )}
    </EntryFrame>
  );
}
