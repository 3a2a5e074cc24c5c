import type { ScreenTable } from '../../navigation/routes';
import { FileViewer } from './FileViewer';

export const fileScreens: ScreenTable = {
  FileViewer: { component: FileViewer, path: 'files/:fileId', needs: ['doc.view'] },
};
