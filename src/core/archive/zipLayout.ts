/** Record signatures, fixed sizes and flags of the ZIP format (PKWARE's APPNOTE.TXT). */
export const ZIP = {
  localHeader: 0x04034b50,
  localHeaderBytes: 30,
  descriptor: 0x08074b50,
  directoryEntry: 0x02014b50,
  directoryEntryBytes: 46,
  end: 0x06054b50,
  endBytes: 22,
  end64Locator: 0x07064b50,
  end64LocatorBytes: 20,
  end64Bytes: 56,
  stored: 0,
  deflated: 8,
  encryptedFlag: 0x1,
  descriptorFlag: 0x8,
  utf8Flag: 0x800,
  /** In a size or offset: the true value is in the ZIP64 extra field. */
  overflow: 0xffffffff,
} as const;
