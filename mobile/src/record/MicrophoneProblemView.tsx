import MicOff from 'lucide-react-native/icons/mic-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { ScrollContent } from '../ui/ScrollContent'
import type { MicrophoneControl, MicrophoneProblem } from './use-microphone'

interface MicrophoneProblemViewProps {
  problem: MicrophoneProblem
  microphone: MicrophoneControl
}

export function MicrophoneProblemView({
  problem,
  microphone
}: MicrophoneProblemViewProps): ReactElement {
  const { t } = useTranslation()
  const cause = problem === 'blocked' ? 'denied' : problem
  return (
    <ScrollContent>
      <EmptyState
        icon={MicOff}
        title={t(`record.problems.${cause}.title`)}
        message={t(`record.problems.${cause}.message`)}
      >
        {cause === 'denied' && (
          <Button label={t('record.openSettings')} onPress={microphone.openSettings} />
        )}
        <Button
          variant={cause === 'denied' ? 'quiet' : 'primary'}
          label={t(cause === 'interrupted' ? 'record.resume' : 'common.tryAgain')}
          onPress={microphone.retryMicrophone}
        />
      </EmptyState>
    </ScrollContent>
  )
}
