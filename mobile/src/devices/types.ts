import type { CalendarDate } from '@vanround/domain';
import type { ComponentType } from 'react';

import type { Printout } from '@/printouts/page';

import type { FiscalPrinter } from './fiscalPrinter';
import type { PageViewProps, Printer } from './printing';

export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one or more statements that take no parameters. */
  exec(script: string): Promise<void>;
  /** Runs one statement. Each row is a list of its values, and a plain write gives no rows. */
  query(sql: string, params: SqlValue[]): Promise<unknown[][]>;
}

export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface HttpRequest {
  method: string;
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  text(): Promise<string>;
}

export interface SocketOptions {
  url: string;
  token: string;
  onConnect(): void;
  onDataChanged(payload: unknown): void;
  /** The server turned the socket away, so it won't reconnect by itself. */
  onRefused(): void;
}

export interface Network {
  isOnline(): Promise<boolean>;
  /** Returns a function that stops listening. */
  onChange(listener: (online: boolean) => void): () => void;
  fetch(url: string, request: HttpRequest): Promise<HttpResponse>;
  /** Returns a function that closes the socket. */
  openSocket(options: SocketOptions): () => void;
}

export interface Clock {
  now(): Date;
  /** Returns a function that cancels the call. */
  after(milliseconds: number, callback: () => void): () => void;
}

export interface DatePickerProps {
  value: CalendarDate;
  minimum?: CalendarDate;
  maximum?: CalendarDate;
  onPick(date: CalendarDate): void;
  onCancel(): void;
}

export interface ViewfinderProps {
  torch: boolean;
  /** Called many times a second for as long as a label is in view. */
  onBarcode(code: string): void;
  onFailure(): void;
}

export interface Camera {
  isAllowed(): Promise<boolean>;
  /** Shows the system's question, unless the rep has answered it for good. */
  askPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Fills its parent. The camera runs for as long as this is mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

/** What storing and syncing need. None of it draws anything. */
export interface EngineDevices {
  openDatabase(name: string): Promise<SqliteConnection>;
  secureStore: KeyValueStore;
  preferences: KeyValueStore;
  network: Network;
  clock: Clock;
  newId(): string;
}

/** Everything the app asks of the phone. The entry point hands it in. */
export interface Devices extends EngineDevices {
  /** Mounted while it is open, and presents itself. */
  DatePicker: ComponentType<DatePickerProps>;
  /** Shows a printout, and fills its parent. */
  PageView: ComponentType<PageViewProps>;
  camera: Camera;
  printer: Printer;
  fiscalPrinter: FiscalPrinter;
  sharePdf(printout: Printout): Promise<void>;
  vibrate(outcome: 'success' | 'error'): void;
}
