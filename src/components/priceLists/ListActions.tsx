import { useState } from 'react';
import type { PriceLists } from '../../hooks/usePriceLists';
import type { LocalList } from '../../utils/priceLists/localLists';
import { toListSubject } from '../../utils/watchlist/subjects';
import { IconButton } from '../ui/IconButton';
import { WatchButton } from '../watchlist/WatchButton';
import { ShareSheet } from './ShareSheet';
import { TitleDialog } from './TitleDialog';

interface ListActionsProps {
  list: LocalList;
  priceLists: PriceLists;
  onDelete: () => void;
}

export function ListActions({ list, priceLists, onDelete }: ListActionsProps) {
  const [openModal, setOpenModal] = useState<'share' | 'title' | null>(null);
  const closeModal = () => setOpenModal(null);

  function renameList(title: string): void {
    priceLists.renameList(list.id, title);
    closeModal();
  }

  return (
    <>
      <WatchButton subject={toListSubject(list)} />
      <IconButton icon="share-2" label="Share list" onPress={() => setOpenModal('share')} />
      <IconButton
        icon="edit-2"
        label="Rename or delete list"
        onPress={() => setOpenModal('title')}
      />
      {openModal === 'share' && (
        <ShareSheet list={list} priceLists={priceLists} onClose={closeModal} />
      )}
      {openModal === 'title' && (
        <TitleDialog
          currentTitle={list.title}
          onSave={renameList}
          onDelete={onDelete}
          onCancel={closeModal}
        />
      )}
    </>
  );
}
