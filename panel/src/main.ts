import { createPanelConnection } from '@/panel/src/data/panel-connection';
import { renderPanel } from '@/panel/src/render-panel';
import { readFirebaseOptions } from '@/src/config/firebase-options';

renderPanel(createPanelConnection(readFirebaseOptions()));
