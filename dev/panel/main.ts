import { connectEmulators, EMULATOR_FIREBASE_OPTIONS } from '@/dev/emulators/connect-emulators';
import { createPanelConnection } from '@/panel/src/data/panel-connection';
import { renderPanel } from '@/panel/src/render-panel';

renderPanel(connectEmulators(createPanelConnection(EMULATOR_FIREBASE_OPTIONS)));
