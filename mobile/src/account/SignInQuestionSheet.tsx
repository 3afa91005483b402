import type { SignInAnswers, SignInQuestion } from '@keyhako/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { RangeCard } from '../common/RangeCard'
import { useAppData } from '../data/hooks'
import { Button } from '../ui/Button'
import { ErrorText } from '../ui/ErrorText'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'

interface SignInQuestionSheetProps {
  question: SignInQuestion
  /** The address that is signing in. */
  address: string
  onAnswer(answer: SignInAnswers): Promise<void>
  onClose(): void
}

/** One sheet serves both questions, because iOS cannot present a modal while it dismisses another. */
export function SignInQuestionSheet({
  question,
  address,
  onAnswer,
  onClose
}: SignInQuestionSheetProps): ReactElement {
  const { t } = useTranslation()
  const { account, libraryStore } = useAppData()
  const { ownerAddress } = account.state.getState()
  const unsyncedCount = libraryStore.listUnsyncedRecords().length

  return (
    <Sheet title={t(`account.${question.kind}.title`)} onClose={onClose}>
      {question.kind === 'range' && (
        <>
          <RangeCard isCompact title={t('account.range.phone')} range={question.phoneRange} />
          <Button
            variant="secondary"
            label={t('account.range.keepPhone')}
            onPress={() => onAnswer({ range: 'phone' })}
          />
          <RangeCard isCompact title={t('account.range.account')} range={question.accountRange} />
          <Button
            variant="secondary"
            label={t('account.range.keepAccount')}
            onPress={() => onAnswer({ range: 'account' })}
          />
        </>
      )}
      {question.kind === 'otherAccountRows' && (
        <>
          <Text color="textSecondary">
            {ownerAddress === null || ownerAddress === address
              ? t('account.otherAccountRows.earlierOwner', { address })
              : t('account.otherAccountRows.namedOwner', { address, ownerAddress })}
          </Text>
          <Button
            label={t('account.otherAccountRows.copy')}
            onPress={() => onAnswer({ otherAccountRows: 'copy' })}
          />
          <Button
            variant="danger"
            label={t('account.otherAccountRows.remove')}
            onPress={() => onAnswer({ otherAccountRows: 'remove' })}
          />
          {unsyncedCount > 0 && (
            <ErrorText>
              {t('account.otherAccountRows.unsynced', { count: unsyncedCount })}
            </ErrorText>
          )}
        </>
      )}
      <Button variant="quiet" label={t('account.signIn.cancel')} onPress={onClose} />
    </Sheet>
  )
}
