import { runScript } from '../runScript';
import { EDITION_PATH } from './paths';
import { requireFullEdition } from './requireFullEdition';

void runScript(() => requireFullEdition(EDITION_PATH));
