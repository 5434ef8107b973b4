const USUAL_REM = 16;

/** How many times larger than usual the learner has made text. */
export function textScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_REM;
}
