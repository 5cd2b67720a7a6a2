import {
  DeleteQueryNode,
  InsertQueryNode,
  TableNode,
  UpdateQueryNode,
  type KyselyPlugin,
  type OperationNode,
} from 'kysely';

function getTargetNode(query: OperationNode): OperationNode | undefined {
  if (InsertQueryNode.is(query)) return query.into;
  if (UpdateQueryNode.is(query)) return query.table;
  if (DeleteQueryNode.is(query)) return query.from.froms[0];
  return undefined;
}

/** Returns a plugin that adds the table of each insert, update and delete to changedTables. */
export function createChangeTrackingPlugin(changedTables: Set<string>): KyselyPlugin {
  return {
    transformQuery({ node }) {
      const target = getTargetNode(node);
      if (target && TableNode.is(target)) changedTables.add(target.table.identifier.name);
      return node;
    },
    transformResult: ({ result }) => Promise.resolve(result),
  };
}
