import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import type { IconSource, Tone } from '@/ui';
import type { TicketStatus } from './types';

export const STATUS_LOOKS: Record<TicketStatus, { tone: Tone; icon: IconSource }> = {
  won: { tone: 'win', icon: Trophy },
  unverified: { tone: 'warning', icon: CircleQuestionMark },
  awaitingDraw: { tone: 'info', icon: Clock },
  noPrize: { tone: 'neutral', icon: CircleMinus },
  needsReview: { tone: 'warning', icon: ScanEye },
  checking: { tone: 'neutral', icon: Hourglass },
  couldNotCheck: { tone: 'warning', icon: TriangleAlert },
};
