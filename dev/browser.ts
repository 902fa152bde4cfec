import { startPreview } from './preview';
import { runWorkbench } from './workbench';

runWorkbench(startPreview);
