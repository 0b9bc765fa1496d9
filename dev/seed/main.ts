import { writeSeed } from '@/dev/seed/write-seed';

void writeSeed(new Date());
