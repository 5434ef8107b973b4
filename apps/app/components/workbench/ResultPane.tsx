import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { RunOutput, type RunOutputProps } from './RunOutput';
import { ScrollPane } from './ScrollPane';

/** A run's output, fitted to the space that is left on the screen. */
export function ResultPane(props: Omit<RunOutputProps, 'room'>): ReactNode {
  const { t } = useTranslation();
  const pane = useRef<ScrollView>(null);
  const [room, setRoom] = useState<RunOutputProps['room']>();
  const { report } = props.runner;

  useEffect(() => {
    pane.current?.scrollTo({ y: 0, animated: false });
  }, [report]);

  return (
    <ScrollPane
      ref={pane}
      label={t('workbench.result')}
      contentContainerClassName="grow"
      onLayout={({ nativeEvent: { layout } }) =>
        setRoom({ width: Math.floor(layout.width), height: Math.floor(layout.height) - 1 })
      }
    >
      <RunOutput room={room} {...props} />
    </ScrollPane>
  );
}
