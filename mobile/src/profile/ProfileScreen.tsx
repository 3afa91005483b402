import Activity from 'lucide-react-native/icons/activity'
import Download from 'lucide-react-native/icons/download'
import FileText from 'lucide-react-native/icons/file-text'
import Shield from 'lucide-react-native/icons/shield'
import Upload from 'lucide-react-native/icons/upload'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { TabProps } from '../app/routes'
import { usePageOpener } from '../common/use-page-opener'
import { Section } from '../ui/Section'
import { MenuRow } from '../ui/MenuRow'
import { RowGroup } from '../ui/RowGroup'
import { Screen } from '../ui/Screen'
import { ScrollContent } from '../ui/ScrollContent'
import { TabHeader } from '../ui/TabHeader'
import { AccountRow } from './AccountRow'
import { DeleteDataRow } from './DeleteDataRow'
import { DisplaySettings } from './DisplaySettings'
import { PremiumRow } from './PremiumRow'
import { QuarantineBanner } from './QuarantineBanner'
import { RangeSummary } from './RangeSummary'

export function ProfileScreen({ navigation }: TabProps<'Profile'>): ReactElement {
  const { t } = useTranslation()
  const openPage = usePageOpener()
  return (
    <Screen header={<TabHeader title={t('common.tabs.Profile')} />}>
      <ScrollContent>
        <QuarantineBanner />
        <RangeSummary />
        <Section label={t('profile.account')}>
          <RowGroup>
            <AccountRow />
            <PremiumRow />
          </RowGroup>
        </Section>
        <DisplaySettings />
        <Section label={t('profile.yourData')}>
          <RowGroup>
            <MenuRow
              icon={Download}
              label={t('profile.export')}
              value={t('profile.exportFormats')}
              onPress={() => navigation.navigate('Export')}
            />
            <MenuRow
              icon={Upload}
              label={t('profile.import')}
              onPress={() => navigation.navigate('Import')}
            />
            <DeleteDataRow />
          </RowGroup>
        </Section>
        <Section label={t('profile.about')}>
          <RowGroup>
            <MenuRow icon={FileText} label={t('profile.terms')} onPress={() => openPage('terms')} />
            <MenuRow
              icon={Shield}
              label={t('profile.privacy')}
              onPress={() => openPage('privacy')}
            />
            <MenuRow
              icon={Activity}
              label={t('profile.diagnostics.title')}
              onPress={() => navigation.navigate('Diagnostics')}
            />
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  )
}
