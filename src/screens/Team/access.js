/** Whether `actor` may change or remove `member`. The server enforces the same rule. */
export function canManageMember(actor, member) {
  if (member.role === 'owner' || member.id === actor.id) {
    return false;
  }
  return (
    actor.allStores ||
    (!member.allStores &&
      member.storeIds.every(storeId => actor.storeIds.includes(storeId)))
  );
}
