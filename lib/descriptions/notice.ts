export type Notice = Readonly<{
  tone: 'danger' | 'warning' | 'positive' | 'neutral';
  title: string;
  message?: string;
}>;
