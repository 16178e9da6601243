import { StorageError } from '@/data';
import { showToast } from '@/ui';
import { useText } from './strings';

export function saveFailureMessage(error: unknown): string {
  return useText.now(error instanceof StorageError && error.code === 'diskFull' ? 'diskFull' : 'failed');
}

export function showSaveFailure(error: unknown): void {
  showToast(saveFailureMessage(error));
}
