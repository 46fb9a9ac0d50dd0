export default function ViewerScreen(): null {
  return null;
}
