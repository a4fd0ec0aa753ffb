/** One JSON value on the device, which belongs to one user's score. */
export interface StoredValue<Value> {
  read(): Promise<Value | null>
  write(value: Value | null): Promise<void>
}
