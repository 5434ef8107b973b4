import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { useAnnouncement } from '@/src/hooks/use-announcement';
import type { Tone } from '@/src/theme/tones';
import { useSyncNotice, type SyncNotice } from './hooks/use-sync-notice';

const LOOKS: Record<SyncNotice, { tone: Tone; icon: IconName }> = {
  offline: { tone: 'neutral', icon: 'wifi-off' },
  offlineUnsynced: { tone: 'neutral', icon: 'wifi-off' },
  unsynced: { tone: 'warning', icon: 'refresh-cw' },
  synced: { tone: 'brand', icon: 'check' },
  storageFull: { tone: 'warning', icon: 'hard-drive' },
};

/** A slim tab that hangs from the top of every screen and lets all touches through. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const notice = useSyncNotice();
  const message = notice && t(`sync.${notice}`);
  useAnnouncement(message);

  return (
    <View
      role="status"
      aria-live="polite"
      className="pointer-events-none absolute max-w-[94%] self-center"
      style={{ top }}
    >
      {notice && message && (
        <Badge
          label={message}
          {...LOOKS[notice]}
          className="rounded-b-option rounded-t-none border border-t-0 border-line py-0"
        />
      )}
    </View>
  );
}
