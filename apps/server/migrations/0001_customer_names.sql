-- Customers are anonymized, never deleted, so there is no delete trigger.
-- A migration that recreates `customers` drops these triggers and must create them again.
CREATE VIRTUAL TABLE `customer_names` USING fts5(id UNINDEXED, search_text, tokenize = 'trigram case_sensitive 1', columnsize = 0);
--> statement-breakpoint
-- Otherwise the trigrams of an erased customer's name stay in the index until a later merge.
INSERT INTO `customer_names` (`customer_names`, `rank`) VALUES ('secure-delete', 1);
--> statement-breakpoint
INSERT INTO `customer_names` SELECT `id`, `search_text` FROM `customers`;
--> statement-breakpoint
CREATE TRIGGER `customer_names_insert` AFTER INSERT ON `customers`
BEGIN
	INSERT INTO `customer_names` VALUES (new.`id`, new.`search_text`);
END;
--> statement-breakpoint
CREATE TRIGGER `customer_names_update` AFTER UPDATE OF `search_text` ON `customers`
WHEN old.`search_text` <> new.`search_text`
BEGIN
	UPDATE `customer_names` SET `search_text` = new.`search_text` WHERE `id` = new.`id`;
END;
