export default function VerifyFileScreen(): null {
  return null;
}
