import {
  IMPORT_FIELDS,
  assignColumnField,
  findColumnField,
  type ImportColumn,
  type ImportField,
  type ImportLayout,
  type ImportOverrides
} from '@keyhako/core'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { memo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { CheckRow } from '../ui/CheckRow'
import { ErrorText } from '../ui/ErrorText'
import { OptionSheet } from '../ui/OptionSheet'
import { RowGroup, groupedRowStyles } from '../ui/RowGroup'
import { Section } from '../ui/Section'
import { Text } from '../ui/Text'
import { colors } from '../ui/tokens'
import { Touchable } from '../ui/Touchable'
import { shortenText } from './shorten-text'

interface ColumnListProps {
  layout: ImportLayout
  onChangeOverrides(update: (overrides: ImportOverrides) => ImportOverrides): void
}

/** The table's columns with sample values. A tap corrects what a column is taken for. */
export const ColumnList = memo(function ColumnList({
  layout,
  onChangeOverrides
}: ColumnListProps): ReactElement {
  const { t } = useTranslation()
  const [editedColumn, setEditedColumn] = useState<ImportColumn | null>(null)
  const hasHeader = layout.header !== null

  function getColumnName({ name, index }: ImportColumn): string {
    return name === null ? t('transfer.columns.unnamed', { number: index + 1 }) : shortenText(name)
  }

  function getFieldLabel(field: ImportField | null): string {
    return field ? t(`transfer.columns.fields.${field}`) : t('transfer.columns.unused')
  }

  function renderColumn(column: ImportColumn): ReactElement {
    const field = findColumnField(layout.mapping, column.index)
    return (
      <Touchable
        key={column.index}
        onPress={() => setEditedColumn(column)}
        style={groupedRowStyles.row}
      >
        <View style={groupedRowStyles.label}>
          <Text numberOfLines={1}>{getColumnName(column)}</Text>
          {column.samples.length > 0 && (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {shortenText(column.samples.join(' · '))}
            </Text>
          )}
        </View>
        <Text variant="label" color={field ? 'accent' : 'textSecondary'} style={styles.field}>
          {getFieldLabel(field)}
        </Text>
        <ChevronRight size={17} color={colors.textSecondary} />
      </Touchable>
    )
  }

  return (
    <Section label={t('transfer.columns.title')}>
      {layout.mapping.title === undefined && (
        <ErrorText>{t('transfer.columns.titleRequired')}</ErrorText>
      )}
      <RowGroup>
        <CheckRow
          label={t('transfer.columns.hasHeader')}
          isChecked={hasHeader}
          onPress={() =>
            onChangeOverrides((overrides) => ({ ...overrides, hasHeader: !hasHeader }))
          }
        />
        {layout.columns
          .filter((column) => column.name !== null || column.samples.length > 0)
          .map(renderColumn)}
      </RowGroup>
      {editedColumn && (
        <OptionSheet
          title={t('transfer.columns.sheetTitle', { name: getColumnName(editedColumn) })}
          options={[...IMPORT_FIELDS, null].map((value) => ({
            value,
            label: getFieldLabel(value)
          }))}
          value={findColumnField(layout.mapping, editedColumn.index)}
          onChange={(field) => {
            const mapping = assignColumnField(layout.mapping, editedColumn.index, field)
            onChangeOverrides((overrides) => ({ ...overrides, mapping }))
          }}
          onClose={() => setEditedColumn(null)}
        />
      )}
    </Section>
  )
})

const styles = StyleSheet.create({
  field: { maxWidth: '40%', textAlign: 'right' }
})
