import type { Translations } from '../en';
import { auth } from './auth';
import { capture } from './capture';
import { clients } from './clients';
import { common } from './common';
import { errors } from './errors';
import { history } from './history';
import { plans } from './plans';
import { reports } from './reports';
import { settings } from './settings';
import { signing } from './signing';
import { team } from './team';

export const fr: Translations = {
  auth,
  capture,
  clients,
  common,
  errors,
  history,
  plans,
  reports,
  settings,
  signing,
  team,
};
