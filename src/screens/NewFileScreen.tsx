export default function NewFileScreen(): null {
  return null;
}
