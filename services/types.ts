import type { CoreServices } from './coreServices';
import type { DateTimePickerComponent } from './dateTimePicker';
import type { DocumentService } from './documents';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { MessagingService } from './messaging';
import type { ImageProcessor, PhotoPicker } from './photos';
import type { ShareService } from './sharing';

export interface DialogButton<Value> {
  label: string;
  value: Value;
  isDestructive?: boolean;
}

export interface DialogRequest<Value> {
  title: string;
  message: string;
  /** Android's alert holds three buttons, one of which is Cancel. */
  buttons: [] | [DialogButton<Value>] | [DialogButton<Value>, DialogButton<Value>];
  /** Defaults to "Cancel". */
  cancelLabel?: string;
}

export interface DialogService {
  /** Resolves to the value of the chosen button, or to null when the user cancels. */
  showDialog<Value>(request: DialogRequest<Value>): Promise<Value | null>;
}

export interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
}

export interface SignInService {
  /** Opens the backend's sign-in page in the system browser. Resolves to null when the user closes it. */
  requestAuthorization(): Promise<AuthorizationGrant | null>;
}

export interface Destination {
  address: string;
  lat: number | null;
  lng: number | null;
}

/** Each method resolves to false when no app opened. */
export interface LinkService {
  openDialer(phone: string): Promise<boolean>;
  openDirections(destination: Destination): Promise<boolean>;
  openEmail(recipient: string): Promise<boolean>;
  /** Opens the app's page in the system settings, where the user can change a permission. */
  openSettings(): Promise<boolean>;
}

/** Everything that the entry point hands to the root component. */
export interface Services extends CoreServices {
  DateTimePicker: DateTimePickerComponent;
  dialogs: DialogService;
  documents: DocumentService;
  links: LinkService;
  location: LocationService;
  map: MapService;
  sharing: ShareService;
  messaging: MessagingService;
  imageProcessor: ImageProcessor;
  photoPicker: PhotoPicker;
  signIn: SignInService;
}
