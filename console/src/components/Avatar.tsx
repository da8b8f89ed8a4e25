function getInitials(name: string): string {
  const initials = name.match(/(?<!\S)\p{L}/gu) ?? [];
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

export function Avatar({ name, isLarge }: { name: string; isLarge?: boolean }) {
  return (
    <span
      aria-hidden
      className={`grid shrink-0 select-none place-items-center rounded-full bg-hairline font-semibold ${isLarge ? 'size-[52px] text-heading' : 'size-9 text-caption'}`}
    >
      {getInitials(name)}
    </span>
  );
}
