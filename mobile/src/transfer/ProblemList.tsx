import type { ExportProblem, ImportProblem } from '@keyhako/core'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '../ui/EmptyState'
import { List } from '../ui/List'
import { ProblemRow } from './ProblemRow'

interface ProblemListProps {
  problems: readonly (ImportProblem | ExportProblem)[]
}

export function ProblemList({ problems }: ProblemListProps): ReactElement {
  const { t } = useTranslation()
  return (
    <List
      data={problems}
      renderItem={({ item }) => <ProblemRow problem={item} />}
      ListEmptyComponent={<EmptyState icon={CircleCheck} title={t('transfer.problems.empty')} />}
    />
  )
}
