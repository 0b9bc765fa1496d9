// Serves the app's web export.
import express from 'express';

import { LOOPBACK_HOST, PORTS } from '@/dev/addresses';

express().use(express.static('dev/dist')).listen(PORTS.metro, LOOPBACK_HOST);
