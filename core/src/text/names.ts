export interface Named {
  firstName: string;
  lastName: string;
}

export function fullName({firstName, lastName}: Named): string {
  return `${firstName} ${lastName}`;
}
