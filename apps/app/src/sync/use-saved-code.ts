import { MAX_CODE_LENGTH } from '@datacairn/core/progress';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useWorkStore } from '@/src/stores/work.store';
import { codeTyped, type LessonRef } from './edits';
import { record } from './record';

/** Every keystroke is stored on the device at once, but they travel together. */
const SEND_TYPING_WITHIN_MS = 3000;

interface SavedCode {
  code: string;
  setCode: (code: string) => void;
}

function fits(code: string): boolean {
  return code.length <= MAX_CODE_LENGTH;
}

/**
 * A lab's code, saved as it is typed. Code from another device shows until the learner types here,
 * and again once they have left the lab or the app: never under their fingers.
 */
export function useSavedCode(
  lesson: LessonRef,
  lab: { id: string; starter_code: string },
): SavedCode {
  const saved = useWorkStore((state) => state.lessons[lesson.id]?.last_code[lab.id]);
  const [typed, setTyped] = useState<{ labId: string; code: string }>();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') setTyped((last) => (last && fits(last.code) ? undefined : last));
    });
    return () => subscription.remove();
  }, []);

  const setCode = useCallback(
    (code: string) => {
      setTyped({ labId: lab.id, code });
      if (fits(code)) record(codeTyped(lesson, lab.id, code), SEND_TYPING_WITHIN_MS);
    },
    [lesson, lab.id],
  );

  const code = typed?.labId === lab.id ? typed.code : (saved ?? lab.starter_code);
  return { code, setCode };
}
