// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.28;

/// A freely mintable token with USDC's transfer, EIP-3009 and EIP-712 behaviour. It has no
/// constructor state, because its runtime code is copied to each real token address.
contract TestToken {
    bytes32 private constant DOMAIN_TYPEHASH = keccak256(
        "EIP712Domain(string name,string version,uint256 chainId,address verifyingContract)"
    );
    bytes32 private constant TRANSFER_TYPEHASH = keccak256(
        "TransferWithAuthorization(address from,address to,uint256 value,"
        "uint256 validAfter,uint256 validBefore,bytes32 nonce)"
    );

    mapping(address => uint256) public balanceOf;
    mapping(address => mapping(bytes32 => bool)) public authorizationState;

    event Transfer(address indexed from, address indexed to, uint256 value);
    event AuthorizationUsed(address indexed authorizer, bytes32 indexed nonce);

    function DOMAIN_SEPARATOR() public view returns (bytes32) {
        return keccak256(
            abi.encode(
                DOMAIN_TYPEHASH, keccak256("USD Coin"), keccak256("2"), block.chainid, address(this)
            )
        );
    }

    function mint(address to, uint256 value) external {
        balanceOf[to] += value;
        emit Transfer(address(0), to, value);
    }

    function transfer(address to, uint256 value) external returns (bool) {
        moveBalance(msg.sender, to, value);
        return true;
    }

    function transferWithAuthorization(
        address from,
        address to,
        uint256 value,
        uint256 validAfter,
        uint256 validBefore,
        bytes32 nonce,
        uint8 v,
        bytes32 r,
        bytes32 s
    ) external {
        require(block.timestamp > validAfter, "block.timestamp <= validAfter");
        require(block.timestamp < validBefore, "block.timestamp >= validBefore");
        require(!authorizationState[from][nonce], "nonce is already used");

        bytes32 structHash = keccak256(
            abi.encode(TRANSFER_TYPEHASH, from, to, value, validAfter, validBefore, nonce)
        );
        bytes32 digest = keccak256(abi.encodePacked("\x19\x01", DOMAIN_SEPARATOR(), structHash));
        require(from != address(0) && ecrecover(digest, v, r, s) == from, "signer != from");

        authorizationState[from][nonce] = true;
        emit AuthorizationUsed(from, nonce);
        moveBalance(from, to, value);
    }

    function moveBalance(address from, address to, uint256 value) private {
        require(to != address(0), "to is the zero address");
        require(balanceOf[from] >= value, "value exceeds balance");
        balanceOf[from] -= value;
        balanceOf[to] += value;
        emit Transfer(from, to, value);
    }
}
