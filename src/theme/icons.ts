// Per-icon imports: the lucide barrel adds 2.7 MB of bytecode.
import ALargeSmallIcon from 'lucide-react-native/icons/a-large-small';
import ActivityIcon from 'lucide-react-native/icons/activity';
import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import ArrowLeftRightIcon from 'lucide-react-native/icons/arrow-left-right';
import ArrowRightIcon from 'lucide-react-native/icons/arrow-right';
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import AwardIcon from 'lucide-react-native/icons/award';
import BoldIcon from 'lucide-react-native/icons/bold';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import BookmarkCheckIcon from 'lucide-react-native/icons/bookmark-check';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import CameraIcon from 'lucide-react-native/icons/camera';
import ChartColumnIcon from 'lucide-react-native/icons/chart-column';
import ChartLineIcon from 'lucide-react-native/icons/chart-line';
import CheckIcon from 'lucide-react-native/icons/check';
import CheckCheckIcon from 'lucide-react-native/icons/check-check';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import CircleIcon from 'lucide-react-native/icons/circle';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import CircleDotIcon from 'lucide-react-native/icons/circle-dot';
import CircleQuestionMarkIcon from 'lucide-react-native/icons/circle-question-mark';
import CircleStopIcon from 'lucide-react-native/icons/circle-stop';
import CircleXIcon from 'lucide-react-native/icons/circle-x';
import ClipboardListIcon from 'lucide-react-native/icons/clipboard-list';
import ClipboardPasteIcon from 'lucide-react-native/icons/clipboard-paste';
import ClockIcon from 'lucide-react-native/icons/clock';
import CloudCheckIcon from 'lucide-react-native/icons/cloud-check';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import CloudUploadIcon from 'lucide-react-native/icons/cloud-upload';
import CodeIcon from 'lucide-react-native/icons/code';
import CopyIcon from 'lucide-react-native/icons/copy';
import CopyCheckIcon from 'lucide-react-native/icons/copy-check';
import DicesIcon from 'lucide-react-native/icons/dices';
import DownloadIcon from 'lucide-react-native/icons/download';
import EllipsisVerticalIcon from 'lucide-react-native/icons/ellipsis-vertical';
import EyeIcon from 'lucide-react-native/icons/eye';
import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import FileCheckIcon from 'lucide-react-native/icons/file-check';
import FileDownIcon from 'lucide-react-native/icons/file-down';
import FilePenLineIcon from 'lucide-react-native/icons/file-pen-line';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import FileUpIcon from 'lucide-react-native/icons/file-up';
import FlagIcon from 'lucide-react-native/icons/flag';
import FolderOpenIcon from 'lucide-react-native/icons/folder-open';
import HandIcon from 'lucide-react-native/icons/hand';
import HeadingIcon from 'lucide-react-native/icons/heading';
import HouseIcon from 'lucide-react-native/icons/house';
import ImageIcon from 'lucide-react-native/icons/image';
import InboxIcon from 'lucide-react-native/icons/inbox';
import InfoIcon from 'lucide-react-native/icons/info';
import ItalicIcon from 'lucide-react-native/icons/italic';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import LayersIcon from 'lucide-react-native/icons/layers';
import LayoutGridIcon from 'lucide-react-native/icons/layout-grid';
import LibraryIcon from 'lucide-react-native/icons/library';
import LightbulbIcon from 'lucide-react-native/icons/lightbulb';
import LinkIcon from 'lucide-react-native/icons/link';
import ListIcon from 'lucide-react-native/icons/list';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import ListFilterIcon from 'lucide-react-native/icons/list-filter';
import ListOrderedIcon from 'lucide-react-native/icons/list-ordered';
import LockIcon from 'lucide-react-native/icons/lock';
import LockOpenIcon from 'lucide-react-native/icons/lock-open';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import MailIcon from 'lucide-react-native/icons/mail';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import MegaphoneIcon from 'lucide-react-native/icons/megaphone';
import MessageSquareIcon from 'lucide-react-native/icons/message-square';
import MinusIcon from 'lucide-react-native/icons/minus';
import MoonIcon from 'lucide-react-native/icons/moon';
import PauseIcon from 'lucide-react-native/icons/pause';
import PenLineIcon from 'lucide-react-native/icons/pen-line';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PercentIcon from 'lucide-react-native/icons/percent';
import PhoneOffIcon from 'lucide-react-native/icons/phone-off';
import PlayIcon from 'lucide-react-native/icons/play';
import PlusIcon from 'lucide-react-native/icons/plus';
import QuoteIcon from 'lucide-react-native/icons/quote';
import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import RotateCcwClockIcon from 'lucide-react-native/icons/rotate-ccw-clock';
import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import ScanLineIcon from 'lucide-react-native/icons/scan-line';
import SchoolIcon from 'lucide-react-native/icons/school';
import SearchIcon from 'lucide-react-native/icons/search';
import SendIcon from 'lucide-react-native/icons/send';
import SettingsIcon from 'lucide-react-native/icons/settings';
import ShareIcon from 'lucide-react-native/icons/share';
import SheetIcon from 'lucide-react-native/icons/sheet';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import SigmaIcon from 'lucide-react-native/icons/sigma';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import SquareIcon from 'lucide-react-native/icons/square';
import SquareCheckIcon from 'lucide-react-native/icons/square-check';
import SubscriptIcon from 'lucide-react-native/icons/subscript';
import SunIcon from 'lucide-react-native/icons/sun';
import SuperscriptIcon from 'lucide-react-native/icons/superscript';
import TableIcon from 'lucide-react-native/icons/table';
import TagIcon from 'lucide-react-native/icons/tag';
import TargetIcon from 'lucide-react-native/icons/target';
import TextCursorInputIcon from 'lucide-react-native/icons/text-cursor-input';
import TimerIcon from 'lucide-react-native/icons/timer';
import TrashIcon from 'lucide-react-native/icons/trash';
import TrendingDownIcon from 'lucide-react-native/icons/trending-down';
import TrendingUpIcon from 'lucide-react-native/icons/trending-up';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import TypeIcon from 'lucide-react-native/icons/type';
import Undo2Icon from 'lucide-react-native/icons/undo-2';
import UploadIcon from 'lucide-react-native/icons/upload';
import UserIcon from 'lucide-react-native/icons/user';
import UserMinusIcon from 'lucide-react-native/icons/user-minus';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import UsersIcon from 'lucide-react-native/icons/users';
import UsersRoundIcon from 'lucide-react-native/icons/users-round';
import VideoIcon from 'lucide-react-native/icons/video';
import VideoOffIcon from 'lucide-react-native/icons/video-off';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import XIcon from 'lucide-react-native/icons/x';
import ZoomInIcon from 'lucide-react-native/icons/zoom-in';

export const icons = {
  back: ChevronLeftIcon,
  forward: ChevronRightIcon,
  up: ChevronUpIcon,
  down: ChevronDownIcon,
  arrowUp: ArrowUpIcon,
  arrowDown: ArrowDownIcon,
  arrowRight: ArrowRightIcon,
  close: XIcon,
  check: CheckIcon,
  add: PlusIcon,
  subtract: MinusIcon,
  more: EllipsisVerticalIcon,
  search: SearchIcon,
  filter: ListFilterIcon,
  edit: PencilIcon,
  delete: TrashIcon,
  copy: CopyIcon,
  share: ShareIcon,
  download: DownloadIcon,
  upload: UploadIcon,
  refresh: RefreshCwIcon,
  undo: Undo2Icon,
  rotate: RotateCwIcon,
  settings: SettingsIcon,
  info: InfoIcon,
  help: CircleQuestionMarkIcon,
  warning: TriangleAlertIcon,
  error: CircleAlertIcon,
  success: CircleCheckIcon,
  incorrect: CircleXIcon,
  home: HouseIcon,
  lesson: BookOpenIcon,
  library: LibraryIcon,
  results: ChartColumnIcon,
  question: ListChecksIcon,
  exam: ClipboardListIcon,
  correction: FileCheckIcon,
  profile: UserIcon,
  members: UsersIcon,
  group: UsersRoundIcon,
  invite: UserPlusIcon,
  removeMember: UserMinusIcon,
  institute: SchoolIcon,
  topic: TagIcon,
  mail: MailIcon,
  password: KeyRoundIcon,
  signOut: LogOutIcon,
  switch: ArrowLeftRightIcon,
  show: EyeIcon,
  hide: EyeOffIcon,
  lock: LockIcon,
  unlock: LockOpenIcon,
  timer: TimerIcon,
  clock: ClockIcon,
  calendar: CalendarIcon,
  history: RotateCcwClockIcon,
  pause: PauseIcon,
  play: PlayIcon,
  stop: CircleStopIcon,
  bookmark: BookmarkIcon,
  bookmarkFilled: BookmarkCheckIcon,
  grid: LayoutGridIcon,
  fontSize: ALargeSmallIcon,
  lightTheme: SunIcon,
  darkTheme: MoonIcon,
  phone: SmartphoneIcon,
  saved: CloudCheckIcon,
  saving: CloudUploadIcon,
  offline: CloudOffIcon,
  noSignal: WifiOffIcon,
  flashCard: LightbulbIcon,
  learn: LayersIcon,
  award: AwardIcon,
  target: TargetIcon,
  trendUp: TrendingUpIcon,
  trendDown: TrendingDownIcon,
  analysis: ChartLineIcon,
  gradebook: SheetIcon,
  percent: PercentIcon,
  paper: FilePenLineIcon,
  file: FileTextIcon,
  importFile: FileUpIcon,
  exportFile: FileDownIcon,
  spreadsheet: FileSpreadsheetIcon,
  paste: ClipboardPasteIcon,
  browseFiles: FolderOpenIcon,
  image: ImageIcon,
  camera: CameraIcon,
  scan: ScanLineIcon,
  pen: PenLineIcon,
  comment: MessageSquareIcon,
  text: TypeIcon,
  zoom: ZoomInIcon,
  location: MapPinIcon,
  proctored: ShieldCheckIcon,
  monitor: ActivityIcon,
  meeting: VideoIcon,
  meetingOff: VideoOffIcon,
  hangUp: PhoneOffIcon,
  announce: MegaphoneIcon,
  send: SendIcon,
  flag: FlagIcon,
  random: DicesIcon,
  repeat: RepeatIcon,
  singleChoice: CircleDotIcon,
  multiChoice: CopyCheckIcon,
  fillBlank: TextCursorInputIcon,
  dragDrop: HandIcon,
  circle: CircleIcon,
  checkbox: SquareIcon,
  checkboxChecked: SquareCheckIcon,
  selectAll: CheckCheckIcon,
  bold: BoldIcon,
  italic: ItalicIcon,
  heading: HeadingIcon,
  bulletList: ListIcon,
  numberedList: ListOrderedIcon,
  code: CodeIcon,
  table: TableIcon,
  formula: SigmaIcon,
  subscript: SubscriptIcon,
  superscript: SuperscriptIcon,
  quote: QuoteIcon,
  link: LinkIcon,
  keyboard: KeyboardIcon,
  inbox: InboxIcon,
};

export type IconName = keyof typeof icons;
