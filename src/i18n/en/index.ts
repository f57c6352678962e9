import { advisor } from './advisor';
import { backup } from './backup';
import { bakes } from './bakes';
import { common } from './common';
import { compare } from './compare';
import { pro } from './pro';
import { profile } from './profile';
import { recipes } from './recipes';
import { statistics } from './statistics';
import { timers } from './timers';
import { tools } from './tools';

export const en = {
  advisor,
  backup,
  bakes,
  common,
  compare,
  pro,
  profile,
  recipes,
  statistics,
  timers,
  tools,
};
