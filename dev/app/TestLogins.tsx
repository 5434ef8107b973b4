import { emailVerifySchema } from '@datacairn/core/api';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { useLocale } from '@/src/i18n/use-locale';
import { useServices } from '@/src/services/app-services';
import { request } from '@/src/services/http';
import { signInWithCode } from '@/src/sync/session';

export function TestLogins(): ReactNode {
  const { serverUrl } = useServices();
  const locale = useLocale();
  const signIn = useMutation({
    async mutationFn(learner: 'free' | 'pro') {
      const call = {
        method: 'POST',
        url: `${serverUrl}/dev/test-login`,
        data: { learner, locale },
      };
      await signInWithCode(await request(call, emailVerifySchema));
    },
  });
  return (
    <>
      <View className="flex-row flex-wrap justify-center gap-2">
        <Button
          variant="secondary"
          size="small"
          label="Test login: free"
          onPress={() => signIn.mutate('free')}
        />
        <Button
          variant="secondary"
          size="small"
          label="Test login: Pro"
          onPress={() => signIn.mutate('pro')}
        />
      </View>
      <ErrorNotice error={signIn.error} />
    </>
  );
}
