import type { en } from '../en/catalogue';
import type { Translation } from '../Translation';
import { coach } from './coach';
import { common } from './common';
import { data } from './data';
import { editor } from './editor';
import { formats } from './formats';
import { history } from './history';
import { home } from './home';
import { outline } from './outline';
import { preflight } from './preflight';
import { purchase } from './purchase';
import { quickStart } from './quickStart';
import { report } from './report';
import { results } from './results';
import { run } from './run';
import { settings } from './settings';
import { watch } from './watch';

export const ja: Translation<typeof en, '_one'> = {
  coach,
  common,
  data,
  editor,
  formats,
  history,
  home,
  outline,
  preflight,
  purchase,
  quickStart,
  report,
  results,
  run,
  settings,
  watch,
};
