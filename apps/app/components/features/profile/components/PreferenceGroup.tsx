import { GOALS, type Profile } from '@datacairn/core/api';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageDialog } from '@/components/features/language/LanguageDialog';
import { GoalText } from '@/components/features/onboarding/components/GoalText';
import { NameForm } from '@/components/features/onboarding/components/NameForm';
import { ChoiceDialog } from '@/components/ui/ChoiceDialog';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { LANGUAGE_NAMES } from '@/src/i18n/languages';
import { THEME_CHOICES, usePreferences } from '@/src/stores/preferences.store';
import { updateProfile } from '@/src/sync/session';

import { GroupRow, RowGroup } from './RowGroup';

export function PreferenceGroup({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const theme = usePreferences((preferences) => preferences.theme);
  const [editing, setEditing] = useState<'name' | 'goal' | 'language' | 'theme'>();
  const close = (): void => setEditing(undefined);
  const name = profile.display_name ?? '';
  const goal = profile.goal ?? 'beginner';

  function rename(display_name: string): void {
    void updateProfile({ display_name });
    close();
  }

  return (
    <RowGroup title={t('profile.settings')}>
      <GroupRow
        icon="user"
        label={t('name.label')}
        value={name}
        onPress={() => setEditing('name')}
      />
      <GroupRow
        icon="flag"
        label={t('profile.goal')}
        value={t(`level.${goal}`)}
        onPress={() => setEditing('goal')}
      />
      <GroupRow
        icon="globe"
        label={t('language.title')}
        value={LANGUAGE_NAMES[profile.locale]}
        onPress={() => setEditing('language')}
      />
      <GroupRow
        icon="moon"
        label={t('profile.theme')}
        value={t(`profile.themes.${theme}`)}
        onPress={() => setEditing('theme')}
      />
      {editing === 'name' && (
        <Dialog holdsInput title={t('profile.rename')} onClose={close}>
          <NameForm initialName={name} submitLabel={t('common.save')} onSubmit={rename} />
        </Dialog>
      )}
      {editing === 'goal' && (
        <ChoiceDialog
          title={t('profile.goal')}
          choices={GOALS}
          value={goal}
          renderChoice={(choice) => <GoalText goal={choice} />}
          onChoose={(choice) => void updateProfile({ goal: choice })}
          onClose={close}
        />
      )}
      {editing === 'language' && <LanguageDialog onClose={close} />}
      {editing === 'theme' && (
        <ChoiceDialog
          title={t('profile.theme')}
          choices={THEME_CHOICES}
          value={theme}
          renderChoice={(choice) => <Text typeface="bold">{t(`profile.themes.${choice}`)}</Text>}
          onChoose={(choice) => usePreferences.setState({ theme: choice })}
          onClose={close}
        />
      )}
    </RowGroup>
  );
}
