import {
  createPlannedKeyFields,
  getPlannedKey,
  getSessionDate,
  isSameKey,
  listSessionItems,
  planAddListEntry,
  planAddSetlistItems,
  planEditListEntry,
  planEditSetlistItem,
  type ListEntry,
  type SetlistAddition,
  type SetlistItem,
  type SongKey,
  type SongRef
} from '@keyhako/core'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppData } from '../data/hooks'
import { describeKeyBriefly } from '../i18n/key-text'
import { showToast, type ToastContent } from '../ui/toast/toast'
import { useSave } from './use-save'

/** Each action shows its own toast, and resolves to false if the write failed. */
export interface ListActions {
  /** For a song that is already listed, the toast says so and offers to update its key. */
  addToMyList(songRef: SongRef, key: SongKey | null): Promise<boolean>
  addToSetlist(additions: readonly SetlistAddition[]): Promise<boolean>
}

/** The result is stable between renders. */
export function useListActions(): ListActions {
  const { t } = useTranslation()
  const { libraryStore, services } = useAppData()
  const { saveRows } = useSave()

  return useMemo(() => {
    /** Offers to give `row`, which already lists the song, the key that was being added. */
    function createKeyUpdateAction(
      row: ListEntry | SetlistItem | undefined,
      key: SongKey | null | undefined
    ): ToastContent['action'] {
      if (!row || !key || isSameKey(key, getPlannedKey(row))) return undefined
      const planEdit = 'sessionDate' in row ? planEditSetlistItem : planEditListEntry
      return {
        label: t('common.lists.updateKey', { key: describeKeyBriefly(t, key) }),
        onPress: () =>
          void saveRows(
            (context) => planEdit(context, row.id, createPlannedKeyFields(key)),
            t('common.lists.keyUpdated')
          )
      }
    }

    function findTodaysItem(songRef: SongRef): SetlistItem | undefined {
      const { library } = libraryStore.state.getState()
      return listSessionItems(library, getSessionDate(services.clock.getNow())).find((item) =>
        library.isSameSong(item.songRef, songRef)
      )
    }

    return {
      async addToMyList(songRef, key) {
        const changes = await saveRows(
          (context) => planAddListEntry(context, songRef, key),
          t('common.lists.addedToMyList')
        )
        if (changes?.length === 0) {
          const entry = libraryStore.state.getState().library.findListEntry(songRef)
          showToast({
            tone: 'info',
            message: t('common.lists.alreadyInMyList'),
            action: createKeyUpdateAction(entry, key)
          })
        }
        return changes !== null
      },
      async addToSetlist(additions) {
        const changes = await saveRows(
          (context) => planAddSetlistItems(context, additions),
          (count) => t('common.lists.addedToSetlist', { count })
        )
        if (changes?.length === 0) {
          const [addition] = additions
          const action =
            addition && createKeyUpdateAction(findTodaysItem(addition.songRef), addition.key)
          showToast({ tone: 'info', message: t('common.lists.alreadyInSetlist'), action })
        }
        return changes !== null
      }
    }
  }, [t, libraryStore, services, saveRows])
}
