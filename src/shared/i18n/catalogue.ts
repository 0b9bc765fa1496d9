import auth from '@/src/shared/i18n/en-GB/auth.json';
import bronchodilator from '@/src/shared/i18n/en-GB/bronchodilator.json';
import calibration from '@/src/shared/i18n/en-GB/calibration.json';
import charts from '@/src/shared/i18n/en-GB/charts.json';
import chat from '@/src/shared/i18n/en-GB/chat.json';
import coaching from '@/src/shared/i18n/en-GB/coaching.json';
import common from '@/src/shared/i18n/en-GB/common.json';
import comparison from '@/src/shared/i18n/en-GB/comparison.json';
import corrections from '@/src/shared/i18n/en-GB/corrections.json';
import devices from '@/src/shared/i18n/en-GB/devices.json';
import csvExport from '@/src/shared/i18n/en-GB/export.json';
import notices from '@/src/shared/i18n/en-GB/notices.json';
import oximetry from '@/src/shared/i18n/en-GB/oximetry.json';
import panel from '@/src/shared/i18n/en-GB/panel.json';
import patients from '@/src/shared/i18n/en-GB/patients.json';
import peakFlow from '@/src/shared/i18n/en-GB/peak-flow.json';
import reminders from '@/src/shared/i18n/en-GB/reminders.json';
import reports from '@/src/shared/i18n/en-GB/reports.json';
import results from '@/src/shared/i18n/en-GB/results.json';
import settings from '@/src/shared/i18n/en-GB/settings.json';
import slow from '@/src/shared/i18n/en-GB/slow.json';
import spirometry from '@/src/shared/i18n/en-GB/spirometry.json';
import symptoms from '@/src/shared/i18n/en-GB/symptoms.json';
import sync from '@/src/shared/i18n/en-GB/sync.json';
import testSetup from '@/src/shared/i18n/en-GB/test-setup.json';
import trends from '@/src/shared/i18n/en-GB/trends.json';
import trials from '@/src/shared/i18n/en-GB/trials.json';
import ui from '@/src/shared/i18n/en-GB/ui.json';

/** One i18next namespace per feature. */
export const catalogue = {
  auth,
  bronchodilator,
  calibration,
  charts,
  chat,
  coaching,
  common,
  comparison,
  corrections,
  devices,
  export: csvExport,
  notices,
  oximetry,
  panel,
  patients,
  peakFlow,
  reminders,
  reports,
  results,
  settings,
  slow,
  spirometry,
  symptoms,
  sync,
  testSetup,
  trends,
  trials,
  ui,
};
