import type { CompareRules, LabLanguage } from '@datacairn/core/check';
import type { ChartKind, CourseArea, CourseLevel } from '@datacairn/core/content';
import type { Place } from '../report';

/** English text as written, with its `{{figures}}` still to be filled in. */
export interface Prose {
  text: string;
  at: Place;
}

/** Code that the build runs, with snippets and edits applied. */
export interface Code {
  language: LabLanguage;
  dataset: string;
  text: string;
  at: Place;
}

/** A chart whose unnamed columns are still to be taken from the result. */
export interface ChartWish {
  chart?: ChartKind;
  x?: string;
  y?: string[];
  series?: string;
}

export interface FigureQuery {
  code: Code;
  /** With a name its table is read as `{{name[row].column}}`; without, each column is a figure. */
  name?: string;
}

export interface ExampleSource extends ChartWish, FigureQuery {
  hidden: boolean;
}

export interface LabSource extends ChartWish {
  number: number;
  at: Place;
  prompt: Prose;
  starter: Code;
  solution: Code;
  rules: CompareRules;
  hints: Prose[];
  mistakes: { diagnosis: Prose; code: Code }[];
  finding?: Prose;
}

export interface QuestionSource {
  number: number;
  at: Place;
  prompt: Prose;
  options: (Prose & { correct: boolean })[];
  explanation: Prose;
}

/** The numbered sections of one file. `written` also counts those too faulty to be read. */
export interface Numbered<Item> {
  at: Place;
  items: Item[];
  written: number;
}

export interface LessonSource {
  slug: string;
  dataset: string;
  title: Prose;
  body: Prose;
  examples: ExampleSource[];
  figures: FigureQuery[];
  labs: Numbered<LabSource>;
  quiz: Numbered<QuestionSource>;
  exam: Numbered<QuestionSource>;
}

export interface CourseSource {
  slug: string;
  order: number;
  at: Place;
  area: CourseArea;
  level: CourseLevel;
  free: boolean;
  title: Prose;
  summary: Prose;
  outcomes: Prose[];
  lessons: LessonSource[];
}

export interface PlaygroundSource extends ChartWish {
  title: Prose;
  code: Code;
}

export interface ContentSource {
  courses: CourseSource[];
  metrics: FigureQuery[];
  playground: PlaygroundSource[];
}
