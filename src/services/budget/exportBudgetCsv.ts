import type { BudgetItem } from '../../utils/budget/budgetItems';
import { formatBudgetCsv } from '../../utils/budget/formatBudgetCsv';
import type { FileStore } from '../device/fileStore';
import { getExportPath } from '../files/exportDirectory';
import type { ExportedFile } from '../files/exportResult';

export function exportBudgetCsv(fileStore: FileStore, items: readonly BudgetItem[]): ExportedFile {
  const path = getExportPath('Budget.csv');
  fileStore.writeFile(path, formatBudgetCsv(items));
  return { path, fileType: 'csv', missingPhotoCount: 0 };
}
