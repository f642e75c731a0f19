import { common } from './common';
import { evidence } from './evidence';
import { feed } from './feed';
import { filters } from './filters';
import { lock } from './lock';
import { patterns } from './patterns';
import { player } from './player';
import { reviewLog } from './reviewLog';
import { settings } from './settings';
import { signIn } from './signIn';
import { transaction } from './transaction';

export const en = { common, evidence, feed, filters, lock, patterns, player, reviewLog, settings, signIn, transaction };
