import { useEffect, useState } from 'react';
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

/**
 * One lab's code, saved as it is typed. Code from another device shows until the learner types
 * here, and again once they have left the lab or the app: never under their fingers.
 */
export function useSavedCode(
  lesson: LessonRef,
  lab: { id: string; starter_code: string },
): SavedCode {
  const saved = useWorkStore((state) => state.lessons[lesson.id]?.last_code[lab.id]);
  const [typed, setTyped] = useState<string>();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') setTyped(undefined);
    });
    return () => subscription.remove();
  }, []);

  function setCode(code: string): void {
    setTyped(code);
    record(codeTyped(lesson, lab.id, code), SEND_TYPING_WITHIN_MS);
  }

  return { code: typed ?? saved ?? lab.starter_code, setCode };
}
