export default function SignOffScreen(): null {
  return null;
}
