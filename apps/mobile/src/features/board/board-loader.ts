import { MAX_BOARD_IDS, type Board } from '@wayload/core';
import { compact, union } from 'es-toolkit';
import type { Api } from '../../api';

interface BoardLoader {
  /** Records changed shipments. An undefined id makes the next load a full one. */
  recordChanges: (ids: (string | undefined)[]) => void;
  /** Fetches only the entries of recorded changes if possible, and otherwise the full board. */
  loadBoard: () => Promise<Board>;
}

export function createBoardLoader(api: Pick<Api, 'call'>): BoardLoader {
  let lastBoard: Board | undefined;
  let changedIds: (string | undefined)[] = [];

  async function fetchBoard(previous: Board | undefined): Promise<Board> {
    const ids = compact(changedIds);
    if (!previous || previous.truncated || changedIds.includes(undefined)) {
      return api.call('getBoard', {});
    }
    const { entries } = await api.call('getBoard', { input: { ids } });
    const unchangedEntries = previous.entries.filter(({ id }) => !ids.includes(id));
    return { ...previous, entries: [...unchangedEntries, ...entries] };
  }

  return {
    recordChanges(ids) {
      const allIds = union(changedIds, ids);
      changedIds = allIds.length > MAX_BOARD_IDS ? [undefined] : allIds;
    },
    async loadBoard() {
      // A load that no change triggered is a reload.
      if (changedIds.length === 0) changedIds = [undefined];
      const requestedIds = changedIds;
      const board = await fetchBoard(lastBoard);
      // `recordChanges` replaces `changedIds`. If it did so during the request, the next load
      // starts from `lastBoard` again and repeats `requestedIds`.
      if (changedIds === requestedIds) {
        lastBoard = board;
        changedIds = [];
      }
      return board;
    },
  };
}
