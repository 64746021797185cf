export function AvatarUploader(): null {
  return null;
}
