import { airportCount } from '../../data/bundled/edition.json';
import { runScript } from '../runScript';
import { requireFullEdition } from './requireFullEdition';

void runScript(() => requireFullEdition(airportCount));
