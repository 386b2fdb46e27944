// Each icon comes by its own path: the package's index would put all of them in the bundle.
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Boxes from 'lucide-react-native/icons/boxes';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Copy from 'lucide-react-native/icons/copy';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import FileClock from 'lucide-react-native/icons/file-clock';
import FileText from 'lucide-react-native/icons/file-text';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import History from 'lucide-react-native/icons/history';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListFilter from 'lucide-react-native/icons/list-filter';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Minus from 'lucide-react-native/icons/minus';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Package from 'lucide-react-native/icons/package';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import PackageOpen from 'lucide-react-native/icons/package-open';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Percent from 'lucide-react-native/icons/percent';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import Receipt from 'lucide-react-native/icons/receipt';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Route from 'lucide-react-native/icons/route';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import Stamp from 'lucide-react-native/icons/stamp';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import Wallet from 'lucide-react-native/icons/wallet';
import Warehouse from 'lucide-react-native/icons/warehouse';
import Weight from 'lucide-react-native/icons/weight';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';

export const icons = {
  'arrow-down-left': ArrowDownLeft,
  'arrow-right': ArrowRight,
  'arrow-up-right': ArrowUpRight,
  boxes: Boxes,
  calendar: Calendar,
  'calendar-check': CalendarCheck,
  'camera-off': CameraOff,
  check: Check,
  'chevron-down': ChevronDown,
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'circle-check': CircleCheck,
  'circle-x': CircleX,
  'clipboard-check': ClipboardCheck,
  'clipboard-list': ClipboardList,
  clock: Clock,
  'clock-alert': ClockAlert,
  'cloud-check': CloudCheck,
  'cloud-download': CloudDownload,
  'cloud-upload': CloudUpload,
  copy: Copy,
  'corner-down-right': CornerDownRight,
  'corner-up-left': CornerUpLeft,
  ellipsis: Ellipsis,
  eye: Eye,
  'eye-off': EyeOff,
  'file-chart-column': FileChartColumn,
  'file-clock': FileClock,
  'file-text': FileText,
  flashlight: Flashlight,
  'flashlight-off': FlashlightOff,
  'hand-coins': HandCoins,
  history: History,
  info: Info,
  'key-round': KeyRound,
  link: Link,
  'list-checks': ListChecks,
  'list-filter': ListFilter,
  'lock-keyhole': LockKeyhole,
  'lock-keyhole-open': LockKeyholeOpen,
  'log-out': LogOut,
  mail: Mail,
  minus: Minus,
  'notebook-pen': NotebookPen,
  package: Package,
  'package-minus': PackageMinus,
  'package-open': PackageOpen,
  'package-plus': PackagePlus,
  percent: Percent,
  phone: Phone,
  plus: Plus,
  printer: Printer,
  receipt: Receipt,
  'receipt-text': ReceiptText,
  'refresh-cw': RefreshCw,
  'rotate-ccw': RotateCcw,
  route: Route,
  'scan-barcode': ScanBarcode,
  search: Search,
  'search-x': SearchX,
  settings: Settings,
  'share-2': Share2,
  stamp: Stamp,
  store: Store,
  tag: Tag,
  trash: Trash,
  'triangle-alert': TriangleAlert,
  truck: Truck,
  'undo-2': Undo2,
  user: User,
  'user-round-pen': UserRoundPen,
  wallet: Wallet,
  warehouse: Warehouse,
  weight: Weight,
  wifi: Wifi,
  'wifi-off': WifiOff,
  x: X,
};

export type IconName = keyof typeof icons;
