import { createContext, use } from 'react';
import {
  calculateDriveLayout,
  PORTRAIT_REFERENCE_SIZE,
  type DriveLayout,
} from '../utils/drive-layout';

export const DriveLayoutContext = createContext(calculateDriveLayout(PORTRAIT_REFERENCE_SIZE));

export function useDriveLayout(): DriveLayout {
  return use(DriveLayoutContext);
}
