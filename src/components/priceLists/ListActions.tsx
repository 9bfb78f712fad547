import { useState } from 'react';
import type { LocalList } from '../../utils/priceLists/localLists';
import { Dialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';
import { TitleDialog } from './TitleDialog';

interface ListActionsProps {
  list: LocalList;
  onRename: (title: string) => void;
  onDelete: () => void;
}

export function ListActions({ list, onRename, onDelete }: ListActionsProps) {
  const [openDialog, setOpenDialog] = useState<'rename' | 'delete' | null>(null);
  const closeDialog = () => setOpenDialog(null);
  return (
    <>
      <IconButton icon="edit-2" label="Rename list" onPress={() => setOpenDialog('rename')} />
      <IconButton icon="trash-2" label="Delete list" onPress={() => setOpenDialog('delete')} />
      {openDialog === 'rename' && (
        <TitleDialog
          currentTitle={list.title}
          onCancel={closeDialog}
          onSave={(title) => {
            onRename(title);
            closeDialog();
          }}
        />
      )}
      {openDialog === 'delete' && (
        <Dialog
          title={`Delete “${list.title}”?`}
          message="Its items go with it. A shared link stops working as soon as this phone is online."
          confirm={{ label: 'Delete', variant: 'danger', onPress: onDelete }}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
