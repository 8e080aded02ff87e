import { runFlite } from './flite';
import { serveTasks } from './workerProcess';

serveTasks(runFlite);
