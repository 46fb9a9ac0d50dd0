interface Setting {
  name: string;
  value(): string;
}

/** An unset Firebase parameter reads as an empty string. */
export function requireSetting(setting: Setting): string {
  const value = setting.value().trim();
  if (value === '') {
    throw new Error(
      `Setting ${setting.name} is missing; see docs/deploying.md`,
    );
  }
  return value;
}

export function requireIntegerSetting(setting: Setting): number {
  const value = requireSetting(setting);
  if (!/^\d+$/.test(value)) {
    throw new Error(
      `Setting ${setting.name} must be an integer, got "${value}"`,
    );
  }
  return Number(value);
}
