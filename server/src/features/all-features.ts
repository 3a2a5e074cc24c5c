import type { Feature } from '../http/endpoint';
import type { Services } from '../services';
import { accountFeature } from './accounts/routes';
import { adminFeature } from './admin/routes';
import { catalogueFeature } from './catalogue/routes';
import { dashboardFeature } from './dashboard/routes';
import { documentFeature } from './documents/routes';
import { fileFeature } from './files/routes';
import { holderFeature } from './holders/routes';
import { operationsFeature } from './operations/routes';
import { organisationFeature } from './organisation/routes';
import { outboxFeature } from './outbox/routes';
import { paperworkFeature } from './paperwork/routes';
import { reminderFeature } from './reminders/routes';
import { shareFeature } from './shares/routes';
import { standInFeature } from './stand-in/routes';

const FEATURES = [
  operationsFeature,
  accountFeature,
  organisationFeature,
  adminFeature,
  catalogueFeature,
  holderFeature,
  paperworkFeature,
  documentFeature,
  dashboardFeature,
  fileFeature,
  reminderFeature,
  shareFeature,
  outboxFeature,
  standInFeature,
];

export const allFeatures = (services: Services): Feature[] => FEATURES.map((feature) => feature(services));
