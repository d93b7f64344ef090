import { ExportScreen } from './ExportScreen';
import { ImportFileScreen } from './ImportFileScreen';
import { ImportScreen } from './ImportScreen';

export const transferScreens = { Import: ImportScreen, ImportFile: ImportFileScreen, Export: ExportScreen };
