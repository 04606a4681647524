import { Card, CardRow, TextButton } from '../../../components';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

function formatFileSize(byteCount) {
  return byteCount < MEGABYTE
    ? `${Math.ceil(byteCount / KILOBYTE)} KB`
    : `${(byteCount / MEGABYTE).toFixed(1)} MB`;
}

export function FileCard({ file, status, onChange }) {
  const size = file.size && formatFileSize(file.size);
  return (
    <Card>
      <CardRow
        icon="document-text-outline"
        title={file.name}
        subtitle={[size, status].filter(Boolean).join(' · ')}
        trailing={
          onChange && (
            <TextButton
              label="Change"
              accessibilityLabel="Change file"
              onPress={onChange}
            />
          )
        }
      />
    </Card>
  );
}
