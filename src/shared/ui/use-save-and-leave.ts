import { useNavigation } from '@react-navigation/native';

import { useLocalWrite, type CommitWrite } from '@/src/shared/store/use-local-write';
import { useDiscardGuard, type DiscardGuardState } from '@/src/shared/ui/use-discard-guard';

type SaveAndLeave = {
  guard: DiscardGuardState;
  /** onSaved must leave the screen. By default it goes back. */
  saveAndLeave: CommitWrite;
  writeError: string | undefined;
};

/** For a screen that closes once it is saved, and asks before it closes while hasChanges is true. */
export function useSaveAndLeave(hasChanges: boolean): SaveAndLeave {
  const navigation = useNavigation();
  const guard = useDiscardGuard(hasChanges);
  const { commitWrite, writeError } = useLocalWrite();

  const saveAndLeave: CommitWrite = (operation, onSaved = () => navigation.goBack()) => {
    commitWrite(operation, (value) => {
      guard.allowLeave();
      onSaved(value);
    });
  };

  return { guard, saveAndLeave, writeError };
}
