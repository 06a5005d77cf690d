import { runScript } from '../runScript';
import { writeCatalog } from './writeCatalog';

void runScript(writeCatalog);
